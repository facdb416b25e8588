version: '2'

linters:
  enable:
    - bodyclose
    - depguard
    - errname
    - errorlint
    - gocritic
    - gosec
    - modernize
    - nilerr
    - noctx
    - revive
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
  settings:
    depguard:
      rules:
        production:
          files: ['!$test', '!**/internal/testing/**']
          deny:
            - pkg: udaya/server/internal/testing
              desc: Test helpers are for tests only.
            - pkg: github.com/stretchr/testify
              desc: Test helpers are for tests only.
        outside-dev:
          files: ['!**/server/dev/**']
          deny:
            - pkg: udaya/server/dev
              desc: Nothing imports the dev entry or its fakes.
        outside-transport:
          files:
            [
              '!$test',
              '!**/internal/testing/**',
              '!**/internal/httpapi/**',
              '!**/server/api/**',
            ]
          deny:
            - pkg: github.com/labstack/echo
              desc: Only internal/httpapi uses Echo.
            - pkg: udaya/server/api
              desc: Only internal/httpapi uses the generated API types.
  exclusions:
    rules:
      # Tests start processes and read files by computed paths.
      - path: (_test\.go|internal/testing/)
        linters: [gosec]

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [udaya/server]
