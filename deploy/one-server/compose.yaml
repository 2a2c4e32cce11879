# One server with SQLite, behind Caddy, which gets and renews the certificate.
# Put DOMAIN=members.example.org, and any other setting, in a file named .env beside this one.
name: rollbook

services:
  proxy:
    image: caddy:2
    restart: unless-stopped
    ports: ['80:80', '443:443', '443:443/udp']
    environment:
      DOMAIN: ${DOMAIN:?Set DOMAIN in .env}
      SERVER: server:3000
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

  server:
    build: ../..
    restart: unless-stopped
    init: true
    stop_grace_period: 1m
    env_file: .env
    environment:
      PUBLIC_URL: https://${DOMAIN}
      # No port of the server is published, so only Caddy reaches it.
      TRUST_PROXY: 'true'
    volumes:
      - data:/data
    logging:
      driver: local

volumes:
  certificates:
  data:
