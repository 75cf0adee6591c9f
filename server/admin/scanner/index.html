<!doctype html>
<html lang="ru">
  <head>
    <meta charset="utf-8" />
    <title>Sahna</title>
  </head>
  <body></body>
</html>
