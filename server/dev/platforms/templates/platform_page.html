<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Fake platform</title>
  <style>
    body { max-width: 24rem; margin: 3rem auto; padding: 1rem; font: 1rem/1.5 system-ui; overflow-wrap: anywhere; }
    label { display: block; margin: 0.75rem 0; }
    button, input[type="text"] { padding: 0.6rem 1rem; font: inherit; }
  </style>
  <h1>Fake platform</h1>
  <p>This page stands in for <code>{{ address }}</code>.</p>
  {% if scopes %}
  <form method="post">
    <label>Username <input type="text" name="username" value="{{ username }}" required /></label>
    {% for scope in scopes %}
    <label><input type="checkbox" name="scope" value="{{ scope }}" checked /> {{ scope }}</label>
    {% endfor %}
    <button name="decision" value="allow">Allow</button>
    <button name="decision" value="deny">Deny</button>
  </form>
  {% endif %}
</html>
