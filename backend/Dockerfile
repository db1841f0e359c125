# Build from the repository root: docker build -f backend/Dockerfile .
FROM node:22-slim AS build
WORKDIR /app
COPY package.json package-lock.json .npmrc tsconfig.base.json tsconfig.emit.json ./
COPY core/package.json core/
COPY router/package.json router/
COPY backend/package.json backend/
RUN npm ci --ignore-scripts --include-workspace-root
COPY core core
COPY router router
COPY backend backend
RUN npm run build && npm ci --ignore-scripts --omit=dev

FROM node:22-slim
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000
WORKDIR /app
COPY --from=build /app ./
USER node
EXPOSE 3000
# The certificate, if there is one, names the public host rather than the loopback address.
HEALTHCHECK --start-period=60s CMD NODE_TLS_REJECT_UNAUTHORIZED=0 node --no-warnings -e \
  "fetch(process.argv[1]).then(({ ok }) => process.exit(ok ? 0 : 1))" \
  "http${TLS_CERT_FILE:+s}://127.0.0.1:$PORT/health"
CMD ["node", "backend/dist/main.js"]
