<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="theme-color" content="#010914">
    <meta name="robots" content="noindex">
    <title>{{ title }} · Takelark</title>
    <link rel="icon" href="{{ url_for('consent.static', filename='icon.svg') }}">
    <link rel="stylesheet" href="{{ url_for('consent.static', filename='consent.css') }}">
  </head>
  <body>
    <main>
      <header>
        <img src="{{ url_for('consent.static', filename='icon.svg') }}" alt="" width="56" height="56">
        <p class="eyebrow">Takelark</p>
        <h1>{{ title }}</h1>
      </header>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
