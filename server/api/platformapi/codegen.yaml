package: platformapi
output: platformapi/platformapi.gen.go
generate:
  models: true
  std-http-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
additional-imports:
  - package: klover/server/internal/scalar
import-mapping:
  ./member.yaml: klover/server/api/memberapi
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
