package: httpapi
output: server.gen.go
generate:
  gin-server: true
  strict-server: true
additional-imports:
  - package: lampwright/server/api
    alias: .
output-options:
  nullable-type: true
  prefer-skip-optional-pointer-on-container-types: true
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [IDs]
