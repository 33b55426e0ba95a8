<!doctype html>
<html lang="cs">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Automatic Investing</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid var(--accent);
        outline-offset: -2px;
      }
      /* The switch is drawn 40 by 20, and its unseen input takes the touch. */
      input[role='switch'] {
        inset: -12px -4px !important;
        width: 48px !important;
        height: 44px !important;
      }
      input[type='range'] {
        appearance: none;
        background: var(--track) center / 100% 4px no-repeat;
        border-radius: 9px;
        cursor: pointer;
      }
      input[type='range']::-webkit-slider-thumb {
        appearance: none;
        width: 24px;
        height: 24px;
        border: 6px solid var(--accent);
        border-radius: 50%;
        background: white;
      }
      input[type='range']::-moz-range-thumb {
        width: 12px;
        height: 12px;
        border: 6px solid var(--accent);
        border-radius: 50%;
        background: white;
      }
      .pull-area {
        display: flex;
        flex: 1;
        flex-direction: column;
        min-height: 0;
      }
      @media (prefers-reduced-motion: no-preference) {
        .shimmer {
          flex: 1;
          background: linear-gradient(
            to right,
            transparent,
            currentColor,
            transparent
          );
          animation: shimmer 1.4s ease-in-out infinite;
        }
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          transition: none !important;
        }
      }
      @keyframes shimmer {
        from {
          transform: translateX(-100%);
        }
        to {
          transform: translateX(100%);
        }
      }
    </style>
  </head>
  <body>
    <noscript
      >Zapněte si prosím JavaScript. Please turn on JavaScript.</noscript
    >
    <div id="root"></div>
  </body>
</html>
