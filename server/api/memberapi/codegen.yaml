package: memberapi
output: memberapi/memberapi.gen.go
generate:
  models: true
  std-http-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
additional-imports:
  - package: klover/server/internal/scalar
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  skip-prune: true
  type-mapping:
    string:
      formats:
        uuid: { type: scalar.ID }
        date: { type: scalar.Date }
        date-time: { type: scalar.Time }
        trimmed: { type: scalar.Text }
        code: { type: scalar.Code }
