{% extends "mail/templates/layout.html" %}
{% from "mail/templates/components.html" import render_code, render_paragraph %}

{% block preview %}Your reset code is inside. It works for {{ valid_minutes }} minutes.{% endblock %}
{% block heading %}Reset your password{% endblock %}

{% block content %}
{% call render_paragraph() %}Hi {{ user.name }},{% endcall %}
{% call render_paragraph() %}Enter this code in the Fieldtally app to choose a new password.{% endcall %}
{{ render_code("Your reset code", code, "Works once, for " ~ valid_minutes ~ " minutes") }}
{% call render_paragraph() %}Keep the code to yourself. A new password signs you out on your other phones.{% endcall %}
{% endblock %}

{% block footer %}Didn't ask for this? Ignore this e-mail and your password stays the same.{% endblock %}
