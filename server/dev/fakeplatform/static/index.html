<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Club platform stand-in · Kløver</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="style.css" />
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <header>
      <div>
        <p class="overline">Kløver development</p>
        <h1>Club platform stand-in</h1>
      </div>
      <label
        >Club
        <select id="club"></select
      ></label>
      <p>Invitation code <strong id="invite-code"></strong></p>
      <label><input id="rankings" type="checkbox" /> Publish rankings</label>
    </header>

    <main>
      <div class="column">
        <section aria-labelledby="clock-heading">
          <h2 id="clock-heading">Tournament clock</h2>
          <label
            >Tournament
            <select id="tournament"></select
          ></label>
          <div class="clock">
            <p id="clock-level" class="overline"></p>
            <p id="clock-time" role="timer"></p>
            <p id="clock-blinds"></p>
          </div>
          <div class="row">
            <button id="clock-start">Start</button>
            <button id="clock-pause">Pause</button>
            <button id="clock-resume">Resume</button>
            <button id="clock-advance">Next level</button>
            <button id="clock-finish" class="secondary">Finish</button>
          </div>
        </section>

        <section aria-labelledby="messages-heading">
          <h2 id="messages-heading">Messages</h2>
          <label
            >Member
            <select id="thread"></select
          ></label>
          <ol id="messages"></ol>
          <form id="reply-form" class="row">
            <label>Reply <input name="body" required autocomplete="off" /></label>
            <button>Send</button>
          </form>
        </section>
      </div>

      <div class="column">
        <section aria-labelledby="news-heading">
          <h2 id="news-heading">News</h2>
          <form id="post-form">
            <label>Title <input name="title" required /></label>
            <label>Text <textarea name="body" rows="4" required></textarea></label>
            <label>
              Image (optional)
              <input name="image" type="file" accept="image/jpeg,image/png,image/webp" />
            </label>
            <fieldset>
              <legend>Poll (optional)</legend>
              <label>Question <input name="question" /></label>
              <label>Options, one a line <textarea name="options" rows="3"></textarea></label>
              <label>Closes <input name="closesAt" type="datetime-local" /></label>
            </fieldset>
            <button>Publish</button>
          </form>
        </section>
      </div>

      <div class="column">
        <section aria-labelledby="applications-heading">
          <h2 id="applications-heading">Applications</h2>
          <ul id="applications" data-empty="No pending applications."></ul>
        </section>

        <section aria-labelledby="members-heading">
          <h2 id="members-heading">Members</h2>
          <form id="lookup-form" class="row">
            <label>Player code <input name="playerCode" required autocomplete="off" /></label>
            <button>Look up</button>
          </form>
          <ul id="members" data-empty="No members yet."></ul>
        </section>
      </div>
    </main>

    <p id="notice" role="status"></p>
  </body>
</html>
