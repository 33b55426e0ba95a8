FROM node:24-trixie-slim AS build
WORKDIR /source
COPY . .
RUN ./run pack --out /autoinvest.tgz

FROM node:24-trixie-slim
# pg_dump, pg_restore and psql, for `backup` and `restore`.
RUN apt-get update \
  && apt-get install -y --no-install-recommends postgresql-client \
  && rm -rf /var/lib/apt/lists/*
RUN --mount=from=build,source=/autoinvest.tgz,target=/autoinvest.tgz \
  npm install --global /autoinvest.tgz && npm cache clean --force
RUN install -d -o node /backups
USER node
WORKDIR /backups
ENV NODE_ENV=production HOST=0.0.0.0 METRICS_HOST=0.0.0.0 METRICS_PORT=9464
EXPOSE 4000
HEALTHCHECK --start-period=60s CMD node -e \
  "fetch('http://127.0.0.1:' + process.env.METRICS_PORT + '/health').then(reply => process.exit(reply.ok ? 0 : 1))"
ENTRYPOINT ["autoinvest"]
CMD ["serve"]
