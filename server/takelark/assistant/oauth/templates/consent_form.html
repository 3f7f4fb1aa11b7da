{% extends "consent_layout.html" %}
{% set title = "Connect a desktop assistant" if is_desktop else "Connect " ~ assistant_name %}

{% block content %}
  <ul class="permissions">
    <li class="allowed">It can read your brand, ideas, scripts and calendar</li>
    <li class="allowed">It can add ideas, shoots and calendar entries</li>
    <li class="denied">It can't publish, spend credits, delete anything or see your footage</li>
  </ul>

  <form method="post">
    <label for="code">Connector code</label>
    <input
      id="code" name="code" value="{{ typed_code }}" placeholder="XXXX-XXXX" maxlength="12"
      required autocomplete="one-time-code" autocapitalize="characters" autocorrect="off"
      spellcheck="false" enterkeyhint="go"
      {% if error %}
        autofocus aria-invalid="true" aria-describedby="error hint"
      {% else %}
        aria-describedby="hint"
      {% endif %}>
    {% if error %}<p id="error" class="error" role="alert">{{ error }}</p>{% endif %}
    <p id="hint" class="note">Get one in the Takelark app: Settings, then Connections.</p>
    <button class="button primary">Connect</button>
    <button class="button" name="cancel" formnovalidate>Cancel</button>
  </form>

  <footer class="note">
    {% if is_desktop %}
      You'll return to a program on this computer (<strong>{{ redirect_host }}</strong>).
    {% else %}
      You'll return to <strong>{{ redirect_host }}</strong>.
    {% endif %}
    Continue only if you started this yourself. Never share your code or paste it into a chat.
  </footer>
  <script src="{{ url_for('consent.static', filename='consent.js') }}"></script>
{% endblock %}
