<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Self Hosted Music</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        user-select: none;
        font-family: system-ui, sans-serif;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
        /* FlashList anchors its own scroll position. */
        overflow-anchor: none;
      }
      input:focus {
        outline: none;
      }

      /* The reorderable list's gesture would otherwise block touch scrolling. */
      [style*='touch-action'] {
        touch-action: pan-y !important;
      }
      [data-testid='drag-handle'] {
        touch-action: none !important;
      }

      /* React Native Web ignores thumbColor while a switch is on. */
      div:has(+ input[role='switch']) {
        background: white !important;
      }

      /* The stand-in for a native sheet, which React Navigation renders as a full page in a browser. */
      div:has(+ div > div > div > [data-testid='sheet']) {
        display: flex !important;
      }
      div:has(> div > div > [data-testid='sheet']) {
        background: #00000073 !important;
      }
      div:has(> [data-testid='sheet']) {
        align-items: center;
        justify-content: flex-end;
        background: none !important;
      }
      #root [data-testid='sheet'] {
        flex-grow: 0;
        width: 100%;
        max-width: 560px;
        max-height: 86%;
        border-radius: 20px 20px 0 0;
      }

      /* The stand-in for a system dialog. */
      dialog {
        width: 260px;
        padding: 20px 20px 8px;
        border: 0;
        border-radius: 20px;
        overflow-wrap: anywhere;
      }
      dialog::backdrop {
        background: #00000073;
      }
      dialog h2 {
        margin: 0;
        font-size: 17px;
      }
      dialog p {
        font-size: 14px;
        line-height: 20px;
        white-space: pre-wrap;
        user-select: text;
      }
      dialog button {
        width: 100%;
        min-height: 44px;
        border: 0;
        outline: none;
        background: none;
        font:
          600 16px system-ui,
          sans-serif;
      }
      dialog button.destructive {
        color: light-dark(#b3132f, #ff8a9b);
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // A press outside a sheet closes it, through its first button.
      addEventListener('click', ({ target }) => target.querySelector(':scope > [data-testid="sheet"] button')?.click());

      // A browser ends a swipe made with the mouse with a click on the row, and a phone cancels the press.
      const MAX_CLICK_DISTANCE = 20;
      let pointerDownX = 0;
      addEventListener('pointerdown', (event) => (pointerDownX = event.x), true);
      addEventListener(
        'click',
        (event) => event.detail > 0 && Math.abs(event.x - pointerDownX) > MAX_CLICK_DISTANCE && event.stopPropagation(),
        true,
      );

      // A browser resets the scroll offsets inside an element that React moves, and a native view keeps them.
      addEventListener('scroll', ({ target }) => target.setAttribute?.('data-scroll-top', target.scrollTop), true);
      new MutationObserver((records) => {
        for (const node of records.flatMap((record) => [...record.addedNodes])) {
          node.querySelectorAll?.('[data-scroll-top]').forEach((view) => (view.scrollTop = view.dataset.scrollTop));
        }
      }).observe(document.body, { childList: true, subtree: true });
    </script>
  </body>
</html>
