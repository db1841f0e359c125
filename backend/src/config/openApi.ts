import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';

import { ErrorDto } from '../common/schemas';

/** Serves `/openapi.json`, built from the controllers and DTOs when it is first asked for. */
export function serveOpenApi(app: INestApplication): void {
  const about = new DocumentBuilder()
    .setTitle('Wide Berth')
    .setDescription('Search, roads, routes and maps of the UK. Data © OpenStreetMap contributors.')
    .setVersion('1')
    .addGlobalResponse({ status: 'default', description: 'Any error.', type: ErrorDto })
    .build();
  SwaggerModule.setup(
    'openapi',
    app,
    () => SwaggerModule.createDocument(app, about, { extraModels: [ErrorDto] }),
    { ui: false, raw: ['json'], jsonDocumentUrl: 'openapi.json' },
  );
}
