import { Module } from '@nestjs/common';
import { ReadinessService } from '../application/operations/readiness.service';
import { OperationsController } from '../presentation/operations/operations.controller';

@Module({ controllers: [OperationsController], providers: [ReadinessService] })
export class OperationsModule {}
