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
    <meta name="apple-mobile-web-app-title" content="学術集会" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/favicon.png" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <!-- The app makes this a style sheet once it is stored. scripts/web/page.js supplies the fonts. -->
    <link rel="fonts" href="/fonts/text.css" />
    <style>
      /* Android finds a system font by its PostScript name, and not by its family's. */
      @font-face {
        font-family: 'Android Japanese';
        src: local('NotoSansCJKjp-Regular');
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--page);
        overscroll-behavior: none;
        line-break: strict;
        /* Each system's own Japanese font, by name so that English pages keep Japanese shapes. Ours is the last resort. */
        font-family:
          'Montserrat Variable', 'Hiragino Sans', 'Noto Sans CJK JP', 'Android Japanese', 'Noto Sans JP',
          'Yu Gothic UI', 'Noto Sans JP Variable', sans-serif;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid var(--brand);
        outline-offset: -2px;
      }
      nav :focus-visible {
        outline-color: var(--bar-active);
      }
      /* React Native's defaults, for components/common/views.web.js. :where() lets any class override them. */
      :where(.view) {
        position: relative;
        z-index: 0;
        display: flex;
        flex: 0 0 auto;
        flex-direction: column;
        align-content: flex-start;
        align-items: stretch;
        min-width: 0;
        min-height: 0;
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
        touch-action: manipulation;
      }
      :where(.scrolls-down) {
        flex: 1 1 auto;
        overflow: hidden auto;
      }
      :where(.scrolls-across) {
        flex: 1 1 auto;
        flex-direction: row;
        overflow: auto hidden;
      }
      .no-bar {
        scrollbar-width: none;
      }
      :where(.one-line, .some-lines) {
        max-width: 100%;
        overflow: hidden;
        text-overflow: ellipsis;
      }
      :where(.one-line) {
        white-space: nowrap;
      }
      :where(.some-lines) {
        display: -webkit-box;
        -webkit-box-orient: vertical;
        overflow: clip;
      }
      /* The server's drawing of the timeline lays out only the blocks in view. */
      #first-screen [data-name^='block-'] {
        content-visibility: auto;
      }
      .icon {
        flex: none;
        width: 1em;
        height: 1em;
        overflow: hidden;
        font-family: Ionicons;
        line-height: 1;
      }
      /* Paper cannot scroll, so a screen that does is unrolled. Any other, such as the timeline, takes one sheet. */
      @media print {
        html,
        body,
        #root,
        #root :is(main, .layer, .scrolls-down),
        #root :has(.layer, .scrolls-down) {
          position: static;
          display: block;
          height: auto;
          overflow: visible;
        }
        body,
        body * {
          --page: white;
          -webkit-print-color-adjust: exact;
          print-color-adjust: exact;
        }
        #root .layer:not(:has(.layer, .scrolls-down)) {
          display: flex;
          height: 99vh;
        }
        /* Covered screens, buttons, and the choices that were not made. */
        #root :is(.layer[inert], [aria-busy], [aria-checked='false']),
        #root [role='group']:has([aria-checked]):not(:has([aria-checked='true'])) {
          display: none !important;
        }
        .some-lines {
          display: block;
        }
        .rows > *,
        .scrolls-down button {
          break-inside: avoid;
        }
        .rows > :has(> h2) {
          break-after: avoid;
        }
        .bg-surface.rounded {
          border: 1px solid var(--line);
          box-shadow: none !important;
        }
      }
    </style>
  </head>
  <body>
    <noscript>このアプリにはJavaScriptが必要です。 This app needs JavaScript.</noscript>
    <div id="root"></div>
    <!-- Last, since the build puts the font itself here, and the first screen need not wait for it. -->
    <link rel="stylesheet" href="/fonts/icons.css" />
  </body>
</html>
