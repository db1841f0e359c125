# The backend and a PostgreSQL server for it. docs/running.md gives the steps.
services:
  database:
    image: postgres:15
    restart: unless-stopped
    shm_size: 1gb
    environment:
      POSTGRES_USER: wide_berth
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Choose a password for the database}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username wide_berth
      interval: 5s

  backend:
    build:
      context: .
      dockerfile: backend/Dockerfile
    restart: unless-stopped
    init: true
    stop_grace_period: 30s
    depends_on:
      database:
        condition: service_healthy
    environment:
      DATABASE_URL: postgres://wide_berth@database/wide_berth
      PGPASSWORD: ${POSTGRES_PASSWORD}
      PLAN_WORKERS:
      RATE_LIMIT_PER_MINUTE:
      TRAFFIC_FEED:
      TRUSTED_PROXIES:
    ports:
      - 127.0.0.1:3000:3000
    volumes:
      - ${DATA_DIR:?Name the folder that holds the map files}:/data:ro

volumes:
  database:
