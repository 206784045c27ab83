# Settings come from a .env file beside this one. See docs/hosting.md.
services:
  logbook:
    build: .
    restart: unless-stopped
    # Loopback only: other machines come through Caddy, or a proxy of your own.
    ports: ['127.0.0.1:${PORT:-8080}:8080']
    env_file: .env
    # These win over .env, because the other services rely on them.
    environment:
      HOST: 0.0.0.0
      PORT: 8080
      DATA_DIR: /data
      DATABASE_URL: postgres://logbook:${POSTGRES_PASSWORD}@postgres/logbook
      # A proxy reaches the container from Docker's private network.
      TRUST_PROXY: ${TRUST_PROXY:-uniquelocal}
    volumes: ['backups:/data']
    depends_on:
      postgres:
        condition: service_healthy

  # Runs when .env has COMPOSE_PROFILES=https.
  caddy:
    image: caddy:2
    profiles: [https]
    restart: unless-stopped
    ports: ['80:80', '443:443', '443:443/udp']
    environment:
      DOMAIN: ${DOMAIN:-localhost}
      UPSTREAM: logbook:8080
    volumes: ['./Caddyfile:/etc/caddy/Caddyfile:ro', 'certificates:/data']
    depends_on: [logbook]

  postgres:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: logbook
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env, in letters and digits}
    volumes: ['postgres:/var/lib/postgresql/data']
    healthcheck:
      # Over TCP, which the temporary server of a first start doesn't listen on.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=logbook]
      interval: 5s
      retries: 20

volumes:
  backups:
  certificates:
  postgres:
