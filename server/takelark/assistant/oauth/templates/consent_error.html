{% extends "consent_layout.html" %}

{% block content %}
  <p class="message" role="alert">{{ message }}</p>
  {% if retry_url %}<a class="button primary" href="{{ retry_url }}">Try again</a>{% endif %}
  <footer class="note">Nothing was connected.</footer>
{% endblock %}
