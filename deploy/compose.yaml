name: crewday

x-server: &server
  build: ../server
  env_file: .env
  environment:
    CREWDAY_DATABASE_URL: postgresql://crewday:${POSTGRES_PASSWORD:?}@postgres/crewday
    CREWDAY_REDIS_URL: redis://redis
    CREWDAY_SECRET_KEY: ${CREWDAY_SECRET_KEY:?}
    # The API publishes no port, so every request comes through the proxy, which sets X-Forwarded-For itself.
    FORWARDED_ALLOW_IPS: '*'
  volumes:
    - files:/var/lib/crewday/files
  depends_on:
    migrate:
      condition: service_completed_successfully
    redis:
      condition: service_started
  init: true
  restart: unless-stopped
  stop_grace_period: 30s
  # Unlike the default driver, this one rotates its files.
  logging: &logging
    driver: local

services:
  proxy:
    image: caddy:2
    environment:
      CREWDAY_DOMAIN: ${CREWDAY_DOMAIN:?}
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    restart: unless-stopped
    logging: *logging

  api:
    <<: *server
    command: crewday serve --host 0.0.0.0 --workers ${API_PROCESS_COUNT:-2}
    healthcheck:
      test: [CMD, python, -c, "import urllib.request; urllib.request.urlopen('http://127.0.0.1:8000/ready')"]

  worker:
    <<: *server
    command: crewday worker

  migrate:
    <<: *server
    command: crewday migrate
    depends_on:
      postgres:
        condition: service_healthy
    restart: 'no'

  postgres:
    image: postgres:17
    environment:
      POSTGRES_USER: crewday
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    shm_size: 256mb
    healthcheck:
      # Over TCP, because the image first initializes the database with a server that has only a Unix socket.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=crewday]
      interval: 5s
      retries: 20
    restart: unless-stopped
    logging: *logging

  redis:
    image: redis:7
    command: [redis-server, --save, '']
    restart: unless-stopped
    logging: *logging

volumes:
  certificates:
  database:
  files:
