# Build from the repository root: docker build -f server/Dockerfile -t udaya-server .
FROM golang:1.26 AS build
WORKDIR /source
COPY server/go.mod server/go.sum ./
RUN go mod download
COPY server/api api
COPY server/cmd cmd
COPY server/internal internal
COPY server/migrations migrations
RUN CGO_ENABLED=0 go build -trimpath -o /udaya-server ./cmd/udaya-server

FROM scratch
COPY --from=build /etc/ssl/certs/ca-certificates.crt /etc/ssl/certs/
COPY --from=build /udaya-server /udaya-server
COPY content /content
COPY server/audio /audio
ENV CONTENT_DIRECTORY=/content AUDIO_DIRECTORY=/audio
USER 65532:65532
EXPOSE 8080
ENTRYPOINT ["/udaya-server"]
