@rem npm scripts start the server with `exec`, so that signals reach it. This is `exec` for Windows.
@%*
