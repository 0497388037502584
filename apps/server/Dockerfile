# Untested: this image has never been built or run. See docs/deployment.md.

FROM python:3.11-slim AS build
RUN pip install --no-cache-dir "poetry>=2.2,<3"
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --no-root --compile
COPY src src
RUN poetry install --only-root
COPY alembic.ini ./
COPY migrations migrations

FROM python:3.11-slim
RUN useradd --uid 10001 squadsheet
WORKDIR /app
COPY --from=build /app /app
ENV PATH="/app/.venv/bin:$PATH" PYTHONUNBUFFERED=1
USER 10001
EXPOSE 8000
HEALTHCHECK CMD ["python", "-c", "from urllib.request import urlopen; urlopen('http://127.0.0.1:8000/health')"]
CMD ["uvicorn", "squadsheet.main:create_app", "--factory", "--host=0.0.0.0", \
     "--ws-max-size=4096", "--ws-per-message-deflate=false"]
