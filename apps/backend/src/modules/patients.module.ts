import { Module } from '@nestjs/common';
import { AlertMailer } from '../application/patients/alert-mailer';
import { Assessor } from '../application/patients/assessor';
import { PatientsService } from '../application/patients/patients.service';
import { ReviewsService } from '../application/patients/reviews.service';
import { TargetsService } from '../application/patients/targets.service';
import { AssessmentsRepository } from '../infrastructure/patients/assessments.repository';
import { FactsRepository } from '../infrastructure/patients/facts.repository';
import { OverviewRepository } from '../infrastructure/patients/overview.repository';
import { ReviewsRepository } from '../infrastructure/patients/reviews.repository';
import { TargetsRepository } from '../infrastructure/patients/targets.repository';
import { WorklistRepository } from '../infrastructure/patients/worklist.repository';
import { PatientsController } from '../presentation/patients/patients.controller';
import { TargetsController } from '../presentation/patients/targets.controller';

@Module({
  controllers: [PatientsController, TargetsController],
  providers: [
    AlertMailer,
    Assessor,
    PatientsService,
    ReviewsService,
    TargetsService,
    AssessmentsRepository,
    FactsRepository,
    OverviewRepository,
    ReviewsRepository,
    TargetsRepository,
    WorklistRepository,
  ],
  exports: [OverviewRepository, TargetsRepository],
})
export class PatientsModule {}
