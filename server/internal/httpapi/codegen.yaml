package: httpapi
output: server.gen.go
generate:
  fiber-server: true
  strict-server: true
additional-imports:
  - package: wattkeep/server/internal/api
    alias: .
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  exclude-tags: [admin]
