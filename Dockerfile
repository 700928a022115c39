FROM node:24-slim AS build
WORKDIR /glomera
COPY package.json package-lock.json ./
COPY packages packages
COPY apps/backend apps/backend
RUN npm ci --workspace @glomera/backend --ignore-scripts \
  && npm run build --workspace @glomera/backend \
  && npm ci --workspace @glomera/backend --ignore-scripts --omit dev

FROM node:24-slim
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 FILES_DIRECTORY=/var/lib/glomera
WORKDIR /glomera
COPY --from=build /glomera/node_modules node_modules
COPY --from=build /glomera/apps/backend apps/backend
RUN install --directory --owner node --group node --mode 700 /var/lib/glomera
USER node
VOLUME /var/lib/glomera
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
# The flags of `npm start`, without npm between the signal and the server.
CMD ["node", "--max-semi-space-size=8", "--heap-growing-percent=80", "apps/backend/dist/main.js"]
