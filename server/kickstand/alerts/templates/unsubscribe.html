{% extends "page.html" %}

{% block title %}Alerts{% endblock %}

{% block main %}
  <article>
    {% if not alert_name %}
    <h1>This link is incomplete</h1>
    <p>Open it from the email again, or turn the alert off in the app.</p>
    {% elif step == "confirmation" %}
    <h1>Turn off this alert?</h1>
    <p>We'll stop telling you about {{ alert_name }}.</p>
    <form method="post"><button class="button">Turn off alert</button></form>
    {% else %}
    <h1>This alert is off</h1>
    <p>We won't tell you about {{ alert_name }}. You can turn it back on in the app.</p>
    {% endif %}
  </article>
{% endblock %}

{% block footer %}
  <a href="kickstand://searches">Manage all alerts in Kickstand</a>
{% endblock %}
