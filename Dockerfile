FROM node:24-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci --ignore-scripts && npx tsx scripts/build.ts

# The server's libraries alone, at the versions that were tested.
FROM node:24-bookworm AS libraries
WORKDIR /source
COPY package.json package-lock.json ./
RUN npm ci --omit=dev --workspaces=false --ignore-scripts && npm rebuild better-sqlite3

FROM node:24-bookworm-slim
RUN apt-get update \
  && apt-get install -y --no-install-recommends ca-certificates ffmpeg \
  && rm -rf /var/lib/apt/lists/* \
  && install -d -o node -g node -m 700 /data \
  && ln -s /opt/rollbook/bin/rollbook.js /usr/local/bin/rollbook
WORKDIR /opt/rollbook
COPY --from=libraries /source/node_modules node_modules
COPY package.json LICENSE ./
COPY bin bin
COPY --from=build /source/dist dist

ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 METRICS_PORT=9464 ROLLBOOK_DATA=/data
USER node
VOLUME /data
EXPOSE 3000
HEALTHCHECK --interval=30s --timeout=5s --start-period=5m \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.METRICS_PORT}/readyz`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["rollbook", "serve"]
