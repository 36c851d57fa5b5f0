version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - errorlint
    - exhaustive
    - gocritic
    - nolintlint
    - rowserrcheck
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
  settings:
    depguard:
      rules:
        production:
          files: ['!**/dev/**', '!$test']
          deny:
            - { pkg: klover/server/dev, desc: only the dev entry point may use stand-ins }
            - { pkg: klover/server/internal/servertest, desc: only tests may use servertest }
        handlers:
          files:
            [
              '**/internal/member/*',
              '**/internal/platform/*',
              '**/internal/store/*',
              '**/internal/live/*',
              '!$test',
            ]
          deny:
            - { pkg: klover/server/internal/app, desc: imports point from app to handlers to store }
        store:
          files: ['**/internal/store/*', '!$test']
          deny:
            - { pkg: klover/server/internal/live, desc: handlers publish after the commit }
    errcheck:
      exclude-functions:
        - (*database/sql.Tx).Rollback
    exhaustive:
      default-signifies-exhaustive: true
    testifylint:
      # assert is what a goroutine may call, and it lets one test report several failures.
      disable: [require-error]
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [klover/server]
