<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="theme-color" content="#047857">
<link rel="icon" href="data:,">
<title>{% block title %}{% endblock %} · {{ brand_name or "Fieldtally" }}</title>
<style>
{% include "pages/templates/layout.css" %}

{% block style %}{% endblock %}
</style>
</head>
<body>
<header>
  <div class="column">
    <p class="brand" dir="auto">{{ brand_name or "Fieldtally" }}</p>
    <h1 dir="auto">{% block heading %}{% endblock %}</h1>
  </div>
</header>
<main class="column">
  <div class="card">{% block content %}{% endblock %}</div>
</main>
<footer class="column">
  {% block footer %}{% endblock %}
  <p>Sent with Fieldtally</p>
</footer>
</body>
</html>
