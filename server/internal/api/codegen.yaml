package: api
output: types.gen.go
generate:
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # Socket messages belong to no operation, so pruning would remove them.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  # The server decodes messages by their type field and needs no union types.
  exclude-schemas:
    - PhoneMessage
    - ServerToPhoneMessage
    - StationMessage
    - ServerToStationMessage
