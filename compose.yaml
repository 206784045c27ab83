# Settings come from a .env file beside this one. See docs/server.md.
services:
  logbook:
    build: .
    restart: unless-stopped
    # Loopback only: put an HTTPS proxy in front.
    ports: ['127.0.0.1:8080:8080']
    environment:
      DATABASE_URL: postgres://logbook:${POSTGRES_PASSWORD}@postgres/logbook
      SMTP_URL:
      MAIL_FROM:
      ALLOWED_EMAILS:
      # A proxy on the host reaches the container from Docker's private network.
      TRUST_PROXY: uniquelocal
    volumes: ['backups:/data']
    depends_on:
      postgres:
        condition: service_healthy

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
  postgres:
