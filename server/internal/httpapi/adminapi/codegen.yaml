package: adminapi
output: server.gen.go
generate:
  fiber-server: true
  strict-server: true
additional-imports:
  - package: wattkeep/server/internal/api
    alias: .
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  include-tags: [admin]
