<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ preview.title }} · Kickstand</title>
    <meta property="og:site_name" content="Kickstand" />
    <meta property="og:type" content="website" />
    <meta property="og:url" content="{{ public_url }}/share/{{ link_path }}" />
    <meta property="og:title" content="{{ preview.title }}" />
    <meta property="og:description" content="{{ [preview.label, preview.facts, preview.excerpt] | select | join(' · ') }}" />
    {% if preview.image_key %}
    <meta property="og:image" content="{{ public_url }}/media/{{ preview.image_key }}?size=small" />
    <meta name="twitter:card" content="summary_large_image" />
    {% endif %}
    <style>
      {% include "preview.css" %}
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
    <main>
      {% if preview.image_key %}
      <img src="/media/{{ preview.image_key }}?size=small" alt="" />
      {% endif %}
      <article>
        <p class="label">{{ preview.label }}</p>
        <h1>{{ preview.title }}</h1>
        {% if preview.facts %}
        <p class="facts">{{ preview.facts }}</p>
        {% endif %}
        {% if preview.excerpt %}
        <p>{{ preview.excerpt }}</p>
        {% endif %}
        <a class="button" href="{{ app_url }}">Open in Kickstand</a>
      </article>
    </main>
    <footer>
      <p>Buy, sell and trade used powersports vehicles, with no fees and free delivery.</p>
      {% if app_store_url %}
      <a href="{{ app_store_url }}">Get it for iPhone</a>
      {% endif %} {% if play_store_url %}
      <a href="{{ play_store_url }}">Get it for Android</a>
      {% endif %}
    </footer>
  </body>
</html>
