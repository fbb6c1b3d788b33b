version: '2'
run:
  allow-parallel-runners: true
linters:
  default: standard
  enable:
    [bodyclose, errorlint, gocritic, gosec, misspell, nilerr, nolintlint, revive, unconvert, usestdlibvars]
  settings:
    misspell:
      ignore-rules: [cancelled]
  exclusions:
    presets: [std-error-handling, common-false-positives]
    rules:
      - path: (_test\.go|^dev/|^bench/|^internal/testkit/)
        linters: [gosec]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [tapshift/backend]
