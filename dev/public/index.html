<!doctype html>
<!-- The body has no closing tag, because Expo would insert the production entry before it. -->
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width, initial-scale=1" />
<link rel="icon" href="data:," />
<title>Udaya</title>
<style>
  html,
  body,
  #root {
    height: 100%;
    margin: 0;
  }
  #root {
    display: flex;
  }
</style>
<div id="root"></div>
<script src="/dev/index.bundle?platform=web&dev=true"></script>
