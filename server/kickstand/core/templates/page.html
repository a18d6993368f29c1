<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Kickstand</title>
    {% block metadata %}{% endblock %}
    <style>
      {% include "page.css" %}
    </style>
  </head>
  <body>
    <header>
      <svg width="36" height="36" viewBox="16 0 1024 1024" aria-hidden="true">
        <rect x="16" width="1024" height="1024" rx="256" />
        <path d="M340 272V752M672 272L346 566M478 456L662 752H746" />
      </svg>
      Kickstand
    </header>
    <main>{% block main %}{% endblock %}</main>
    <footer>{% block footer %}{% endblock %}</footer>
  </body>
</html>
