<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ title }}</title>
    <style>
      :root { color-scheme: light dark; font: 16px/24px 'Noto Sans', system-ui, sans-serif; }
      main { max-width: 360px; margin: 14vh auto 0; padding: 0 12px; text-align: center; }
      h1 { font-size: 26px; line-height: 32px; }
      p { margin-bottom: 28px; opacity: 0.75; }
      a { display: block; margin-top: 12px; padding: 14px; border: 1px solid #B4BCB5; border-radius: 27px; color: inherit; font-weight: 600; text-decoration: none; }
      a:first-of-type { border-color: #62C268; background: #62C268; color: #06210C; }
    </style>
  </head>
  <body>
    <main>
      <svg aria-hidden="true" width="88" height="88" viewBox="0 0 100 100">
        <rect width="100" height="100" rx="26" fill="#62C268"/>
        <g fill="#06210C">
          <rect x="41" y="21" width="18" height="7" rx="3.5"/>
          <rect x="46.5" y="25" width="7" height="10"/>
          <path d="M22 62a28 28 0 0 1 56 0z"/>
          <rect x="16" y="66" width="68" height="9" rx="4.5"/>
        </g>
        <path d="M41 50l6.5 6 12-12" fill="none" stroke="#62C268" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>
      </svg>
      <h1>{{ title }}</h1>
      <p>{{ description }}</p>
      <a href="{{ app_url }}">{{ open_label }}</a>
      {% for store_name, store_url in url_by_store.items() if store_url %}
      <a href="{{ store_url }}">{{ store_name }}</a>
      {% endfor %}
    </main>
  </body>
</html>
