# Two servers behind Caddy, with PostgreSQL and SeaweedFS as their S3 storage. docs/many-servers.md says what to put in
# the file named .env beside this one.
name: rollbook-many

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

x-server: &server
  <<: *service
  build: ../..
  init: true
  stop_grace_period: 1m
  networks: [default, behind]
  env_file: .env
  environment:
    PUBLIC_URL: https://${DOMAIN}
    # No port of a server is published, so only Caddy reaches either of them.
    TRUST_PROXY: 'true'
    METRICS_HOST: 0.0.0.0
    ROLLBOOK_SECRET: ${ROLLBOOK_SECRET:?Set ROLLBOOK_SECRET in .env}
    DATABASE_URL: postgres://rollbook:${POSTGRES_PASSWORD}@database/rollbook
    S3_ENDPOINT: http://storage:8333
    S3_BUCKET: rollbook
    S3_ACCESS_KEY_ID: rollbook
  volumes:
    - data:/data
  depends_on:
    database:
      condition: service_healthy
    bucket:
      condition: service_completed_successfully

services:
  proxy:
    <<: *service
    image: caddy:2
    ports: ['80:80', '443:443', '443:443/udp']
    environment:
      DOMAIN: ${DOMAIN:?Set DOMAIN in .env}
      SERVERS: one:3000 two:3000
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

  one: *server
  two: *server

  database:
    <<: *service
    image: postgres:17
    networks: [behind]
    shm_size: 256mb
    environment:
      POSTGRES_USER: rollbook
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=rollbook]
      interval: 5s
      start_period: 1m

  storage:
    <<: *service
    image: chrislusf/seaweedfs:4.18
    networks: [behind]
    command: server -s3 -ip=storage -ip.bind=0.0.0.0 -dir=/data -volume.max=0 -master.volumeSizeLimitMB=1024
    environment:
      AWS_ACCESS_KEY_ID: rollbook
      AWS_SECRET_ACCESS_KEY: ${S3_SECRET_ACCESS_KEY:?Set S3_SECRET_ACCESS_KEY in .env}
    volumes:
      - storage:/data
    healthcheck:
      test: [CMD, wget, -q, -O, /dev/null, 'http://127.0.0.1:8333/healthz']
      interval: 5s
      start_period: 1m

  # Makes the bucket, and has each write to it synced before it is answered.
  bucket:
    image: chrislusf/seaweedfs:4.18
    networks: [behind]
    entrypoint: [sh, -c]
    command:
      - |
        weed shell -master=storage:9333 <<END
        s3.bucket.create -name rollbook
        fs.configure -locationPrefix=/buckets/rollbook/ -fsync -apply
        END
    depends_on:
      storage:
        condition: service_healthy

networks:
  behind:
    internal: true

volumes:
  certificates:
  data:
  database:
  storage:
