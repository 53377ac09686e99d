<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Tsuden（ツウデン）第二種電気工事士 学科試験</title>
    <style>
      html, body, #root { height: 100%; }
      body { margin: 0; overflow: hidden; background: light-dark(#e5e5ea, #060818); line-break: strict; touch-action: manipulation; }
      #root { display: flex; margin: 0 auto; }
      /* A desktop window shows the phone's layout; a tablet gets its own. */
      @media (not (pointer: coarse)) and (min-width: 560px) {
        #root { max-width: 430px; overflow: hidden; box-shadow: 0 0 40px rgb(13 17 43 / 18%); }
      }
      #bootsplash { position: fixed; inset: 0; display: grid; place-content: center; background: #1a2151; }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="bootsplash"><svg role="img" aria-label="Tsuden" width="160" xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"><circle cx="50" cy="50" r="26" fill="none" stroke="#94C23C" stroke-width="8"/><path d="M58.5 12 35 55h13.5L41.5 88 65 45H51.5z" fill="#1A2151" stroke="#1A2151" stroke-width="9" stroke-linejoin="round"/><path d="M58.5 12 35 55h13.5L41.5 88 65 45H51.5z" fill="#FFFFFF" stroke="#FFFFFF" stroke-width="1.5" stroke-linejoin="round"/></svg></div>
  </body>
</html>
