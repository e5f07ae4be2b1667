version: "2"

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - errorlint
    - gocritic
    - intrange
    - misspell
    - nilerr
    - noctx
    - nolintlint
    - revive
    - rowserrcheck
    - sqlclosecheck
    - testifylint
    - unconvert
    - usestdlibvars
    - usetesting
  settings:
    depguard:
      rules:
        release:
          files: ["**/server/cmd/server/**", "**/server/internal/**", "!$test"]
          deny:
            - pkg: thumbstamp/server/dev
              desc: release code must not import development code
            - pkg: thumbstamp/server/test
              desc: release code must not import test code
        features:
          files: ["**/server/internal/**", "!**/internal/app/**", "!**/internal/httpapi/**", "!$test"]
          deny:
            - pkg: github.com/gin-gonic/gin
              desc: only httpapi depends on the HTTP framework
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    presets:
      - comments
      - std-error-handling

formatters:
  enable:
    - gofmt
    - goimports

issues:
  max-issues-per-linter: 0
  max-same-issues: 0

run:
  allow-parallel-runners: true
