package: api
output: api.generated.go
generate:
  models: true
  echo-server: true
  strict-server: true
output-options:
  # No operation references the event schemas, so pruning would drop them.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  # These need the raw request, so their handlers are written by hand.
  exclude-operation-ids:
    - getAudio
    - getAudioHeaders
    - getTrackCatalog
    - streamHoroscopeUpdates
compatibility:
  always-prefix-enum-values: true
