<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <link rel="icon" href="/icon.svg" />
    <title>ExecDocs</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #starting {
        margin: auto;
        display: grid;
        gap: 24px;
        justify-items: center;
        text-align: center;
        font-family: system-ui, sans-serif;
        accent-color: #007a3a;
      }
      .failed progress,
      #starting:not(.failed) [role='alert'] {
        display: none;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <!-- The app replaces this once it has loaded. -->
      <main id="starting">
        <img src="/icon.svg" alt="ExecDocs" width="72" height="72" />
        <progress aria-label="ExecDocs"></progress>
        <div role="alert">
          <p>The app did not load. <a href="/">Try again</a></p>
          <p lang="ru">Приложение не загрузилось. <a href="/">Повторить</a></p>
        </div>
      </main>
    </div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
