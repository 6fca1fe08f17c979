# This file and compose.yaml have not been run: no container runtime was at hand when they were written.
FROM node:20-bookworm-slim AS build
WORKDIR /source
COPY . .
# Packing installs the tools and builds the web app.
RUN npm pack --pack-destination /tmp

FROM node:20-bookworm-slim
COPY --from=build /tmp/tryon-styling-*.tgz /tmp/
RUN npm install --global --ignore-scripts /tmp/tryon-styling-*.tgz \
  && npm cache clean --force \
  && install -d -o node -g node /data /models
USER node
ENV HOST=0.0.0.0 PORT=3000 DATA_DIR=/data MODELS_DIR=/models
VOLUME ["/data", "/models"]
EXPOSE 3000
ENTRYPOINT ["tryon-styling"]
CMD ["serve"]
