# A server, two workers, PostgreSQL and an S3 store. Put DATABASE_PASSWORD and STORE_SECRET, in letters and
# digits, in a file named .env, then run `docker compose up --build`.
x-app: &app
  build: .
  init: true
  restart: unless-stopped
  stop_grace_period: 30s
  volumes: ['models:/models']
  depends_on:
    database: { condition: service_healthy }
    bucket: { condition: service_completed_successfully }
  environment:
    PUBLIC_URL: ${PUBLIC_URL:-}
    TRUST_PROXY: ${TRUST_PROXY:-}
    DATABASE_URL: postgres://tryon:${DATABASE_PASSWORD:?}@database/tryon
    S3_ENDPOINT: http://store:8333
    S3_BUCKET: pictures
    S3_ACCESS_KEY_ID: tryon
    S3_SECRET_ACCESS_KEY: ${STORE_SECRET:?}

services:
  server:
    <<: *app
    command: serve --no-jobs
    # Loopback only: put a proxy with TLS in front.
    ports: ['127.0.0.1:3000:3000']

  worker:
    <<: *app
    command: worker
    deploy: { replicas: 2 }

  database:
    image: postgres:15
    restart: unless-stopped
    volumes: ['database:/var/lib/postgresql/data']
    environment:
      POSTGRES_USER: tryon
      POSTGRES_PASSWORD: ${DATABASE_PASSWORD:?}
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U tryon
      interval: 2s
      retries: 30

  store:
    image: chrislusf/seaweedfs:4.18
    command: server -s3 -dir=/data -volume.max=0 -master.volumeSizeLimitMB=1024
    restart: unless-stopped
    volumes: ['store:/data']
    environment:
      AWS_ACCESS_KEY_ID: tryon
      AWS_SECRET_ACCESS_KEY: ${STORE_SECRET:?}
    healthcheck:
      test: wget -q -O /dev/null http://store:8333/healthz
      interval: 2s
      retries: 30

  bucket:
    image: chrislusf/seaweedfs:4.18
    entrypoint: ['sh', '-c', 'echo "s3.bucket.create -name pictures" | weed shell -master=store:9333 || true']
    depends_on:
      store: { condition: service_healthy }

volumes:
  database:
  models:
  store:
