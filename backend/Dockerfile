FROM golang:1.26 AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -ldflags=-s -o /tapshift ./cmd/tapshift && mkdir /data

FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /tapshift /tapshift
COPY --from=build --chown=nonroot:nonroot /data /data
ENV PHOTO_DIRECTORY=/data/photos
VOLUME /data
EXPOSE 8080
ENTRYPOINT ["/tapshift"]
CMD ["serve"]
