FROM python:3.11-slim AS build
RUN pip install --no-cache-dir poetry==2.5.4
WORKDIR /opt/crewday
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --no-root --compile --no-interaction
COPY crewday crewday
RUN pip --python .venv/bin/python install --no-cache-dir --no-deps .

FROM python:3.11-slim
RUN useradd --uid 10001 crewday && install --directory --owner crewday /var/lib/crewday/files
COPY --from=build /opt/crewday/.venv /opt/crewday/.venv
ENV PATH=/opt/crewday/.venv/bin:$PATH CREWDAY_STORAGE_URL=file:///var/lib/crewday/files
USER crewday
EXPOSE 8000
CMD ["crewday", "serve", "--host", "0.0.0.0"]
