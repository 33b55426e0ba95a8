# Put a proxy that ends TLS in front of port 4000. See docs/operations.md.
x-autoinvest: &autoinvest
  build: .
  env_file: .env
  environment:
    DATABASE_URL: postgres://autoinvest:${POSTGRES_PASSWORD:?}@postgres/autoinvest
    # The host's proxy reaches the container from Docker's private range.
    TRUST_PROXY: uniquelocal
  volumes:
    - backups:/backups
  depends_on:
    postgres:
      condition: service_healthy
  init: true
  restart: unless-stopped
  stop_grace_period: 30s

services:
  api:
    <<: *autoinvest
    command: serve
    ports:
      - 127.0.0.1:4000:4000
  worker:
    <<: *autoinvest
    command: worker
  postgres:
    image: postgres:17
    environment:
      POSTGRES_USER: autoinvest
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U autoinvest
      interval: 5s
    restart: unless-stopped

volumes:
  backups:
  postgres:
