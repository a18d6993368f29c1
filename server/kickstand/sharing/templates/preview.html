{% extends "page.html" %}

{% block title %}{{ preview.title }}{% endblock %}

{% block metadata %}
  <meta property="og:site_name" content="Kickstand" />
  <meta property="og:type" content="website" />
  <meta property="og:url" content="{{ public_url }}/share/{{ link_path }}" />
  <meta property="og:title" content="{{ preview.title }}" />
  <meta property="og:description" content="{{ [preview.label, preview.facts, preview.excerpt] | select | join(' · ') }}" />
  {% if preview.image_key %}
  <meta property="og:image" content="{{ public_url }}/media/{{ preview.image_key }}?size=small" />
  <meta name="twitter:card" content="summary_large_image" />
  {% endif %}
{% endblock %}

{% block main %}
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
{% endblock %}

{% block footer %}
  <p>Buy, sell and trade used powersports vehicles, with no fees and free delivery.</p>
  {% if app_store_url %}
  <a href="{{ app_store_url }}">Get it for iPhone</a>
  {% endif %} {% if play_store_url %}
  <a href="{{ play_store_url }}">Get it for Android</a>
  {% endif %}
{% endblock %}
