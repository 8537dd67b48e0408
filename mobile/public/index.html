<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#215878" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/favicon.png" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--page);
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: #2c5f7f;
      }
      :focus-visible {
        outline: 2px solid var(--brand);
        outline-offset: -2px;
      }
      nav :focus-visible {
        outline-color: var(--bar-active);
      }
      .icon {
        flex: none;
        width: 1em;
        height: 1em;
        overflow: hidden;
        font-family: Ionicons;
        line-height: 1;
      }
      .icon::before {
        content: attr(data-glyph);
      }
    </style>
  </head>
  <body>
    <noscript>このアプリにはJavaScriptが必要です。 This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
