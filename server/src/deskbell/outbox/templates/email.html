<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ subject }}</title>
  </head>
  <body style="margin:0;padding:24px 12px;background:#F4F6F4;color:#101411;font:16px/24px 'Noto Sans',Helvetica,Arial,sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px">
      <tr>
        <td style="padding:18px 28px;border-radius:20px 20px 0 0;background:#62C268;color:#06210C;font-size:20px;font-weight:700">Deskbell</td>
      </tr>
      <tr>
        <td style="padding:28px;border-radius:0 0 20px 20px;background:#FFFFFF">
          <h1 style="margin:0 0 16px;font-size:22px;line-height:28px">{{ subject }}</h1>
          {% for paragraph in paragraphs %}
          <p style="margin:0 0 16px;white-space:pre-line">{{ paragraph }}</p>
          {% endfor %}
          {% if code %}
          <p style="margin:0;padding:18px;border-radius:12px;background:#E4F5E5;color:#1A7033;font-size:32px;line-height:38px;font-weight:700;letter-spacing:8px;text-align:center">{{ code }}</p>
          {% endif %}
          {% if link %}
          <a href="{{ link.url }}" style="display:inline-block;padding:15px 28px;border-radius:27px;background:#62C268;color:#06210C;font-weight:600;text-decoration:none">{{ link.label }}</a>
          {% endif %}
        </td>
      </tr>
      {% if footer %}
      <tr>
        <td style="padding:16px 28px;color:#58615A;font-size:14px;line-height:20px">{{ footer }}</td>
      </tr>
      {% endif %}
    </table>
  </body>
</html>
