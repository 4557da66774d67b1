<!doctype html>
<html lang="es-MX">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Orientación médica por videollamada</title>
    <style>
      * {
        box-sizing: border-box;
        margin: 0;
      }
      body {
        font:
          16px/1.45 system-ui,
          sans-serif;
        color: #14233c;
        background: #f3f6fb;
      }
      header {
        display: flex;
        justify-content: space-between;
        align-items: center;
        gap: 8px;
        padding: 14px 20px;
        background: #fff;
        color: #1b4fa0;
        border-bottom: 1px solid #dbe3f0;
      }
      header small {
        padding: 2px 8px;
        border-radius: 6px;
        background: #fff1cc;
        color: #664b00;
      }
      main {
        display: grid;
        gap: 16px;
        max-width: 480px;
        margin: auto;
        padding: 20px;
      }
      h1 {
        font-size: 24px;
        line-height: 1.2;
      }
      p,
      ol {
        color: #46566f;
      }
      ol {
        display: grid;
        gap: 8px;
        padding: 16px 16px 16px 36px;
        border-radius: 12px;
        background: #fff;
      }
      svg,
      video {
        width: 100%;
        border-radius: 12px;
        background: #d9e6fb;
      }
      button {
        min-height: 48px;
        border: 0;
        border-radius: 10px;
        font: inherit;
        font-weight: 600;
        color: #fff;
        background: #1b4fa0;
        cursor: pointer;
      }
    </style>
  </head>
  <body>
    <header><strong>Consulta en línea</strong><small>Sitio de prueba</small></header>
    <main>
      <h1>Orientación médica por videollamada</h1>
      <svg viewBox="0 0 320 150" aria-hidden="true">
        <path d="M95 150c0-38 26-54 65-54s65 16 65 54z" fill="#fff" />
        <path d="M143 97h34l-17 32z" fill="#1b4fa0" />
        <circle cx="160" cy="60" r="30" fill="#c98f66" />
        <path d="M129 62c-4-46 66-46 62 0-9-6-20-13-24-21-8 11-24 18-38 21z" fill="#2b2320" />
        <path d="M192 120v18m-9-9h18" stroke="#1b4fa0" stroke-width="5" />
        <path d="M18 18h20v5l8-4v14l-8-4v5H18z" fill="#1b4fa0" />
      </svg>
      <ol>
        <li>Revisa tu cámara y tu micrófono.</li>
        <li>Te llamamos para cobrar con tarjeta.</li>
        <li>Entra a la videollamada con el médico.</li>
      </ol>
      <button type="button">Probar cámara y micrófono</button>
      <p role="status"></p>
      <video hidden autoplay muted playsinline></video>
    </main>
    <script type="module">
      const video = document.querySelector('video');
      const status = document.querySelector('[role=status]');
      document.querySelector('button').addEventListener('click', async () => {
        try {
          video.srcObject = await navigator.mediaDevices.getUserMedia({video: true, audio: true});
          video.hidden = false;
          status.textContent = 'Tu cámara y tu micrófono funcionan.';
        } catch {
          status.textContent = 'No pudimos usar tu cámara o tu micrófono. Revisa los permisos.';
        }
      });
    </script>
  </body>
</html>
