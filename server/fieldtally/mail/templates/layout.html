{# Mail clients support tables and inline styles; the style sheet only adds dark and narrow modes. #}
<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="format-detection" content="telephone=no">
<title>{{ subject }}</title>
<style>
  @media (max-width: 480px) {
    .section { padding-left: 20px !important; padding-right: 20px !important; }
    .code { font-size: 28px !important; letter-spacing: 4px !important; }
  }
  @media (prefers-color-scheme: dark) {
    .page { background: #0A0E1A !important; }
    .card { background: #111827 !important; }
    .panel { background: #1F2937 !important; }
    .divider { border-color: #374151 !important; }
    .primary { color: #FAFAFA !important; }
    .secondary { color: #9CA3AF !important; }
    .accent { color: #34D399 !important; }
  }
</style>
</head>
<body class="page" style="margin:0;padding:0;background:#F4F5F7;">
<div style="display:none;max-height:0;overflow:hidden;">{% block preview %}{% endblock %}</div>
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" class="page" style="background:#F4F5F7;">
<tr><td align="center" style="padding:24px 12px;">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:560px;table-layout:fixed;font-family:Poppins,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;text-align:left;overflow-wrap:break-word;">
  <tr><td class="section" style="padding:28px 36px 32px;border-radius:20px 20px 0 0;background-color:#065F46;background-image:linear-gradient(135deg,#047857,#065F46 55%,#064E3B);">
    <p style="margin:0 0 28px;font-size:17px;line-height:24px;font-weight:600;color:#A7F3D0;">{{ sender_name or "Fieldtally" }}</p>
    <h1 style="margin:0;font-size:26px;line-height:34px;font-weight:700;color:#FFFFFF;">{% block heading %}{% endblock %}</h1>
  </td></tr>
  <tr><td class="section card primary" style="padding:32px 36px 16px;border-radius:0 0 20px 20px;background:#FFFFFF;font-size:16px;line-height:24px;color:#111827;">
    {% block content %}{% endblock %}
  </td></tr>
  <tr><td class="section secondary" style="padding:20px 36px 0;font-size:12px;line-height:18px;color:#636B78;">
    {% block footer %}{% endblock %}
    <br>{{ "Sent with Fieldtally" if sender_name else "Sent by Fieldtally, your team's field sales app" }}
  </td></tr>
</table>
</td></tr>
</table>
</body>
</html>
