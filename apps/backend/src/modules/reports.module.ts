import { Module } from '@nestjs/common';
import { ExportService } from '../application/reports/export.service';
import { ReportService } from '../application/reports/report.service';
import { ExportRepository } from '../infrastructure/export/export.repository';
import { ReportRepository } from '../infrastructure/reports/report.repository';
import { ReportsController } from '../presentation/reports/reports.controller';
import { PatientsModule } from './patients.module';
import { PrivacyModule } from './privacy.module';

@Module({
  imports: [PatientsModule, PrivacyModule],
  controllers: [ReportsController],
  providers: [ExportRepository, ExportService, ReportRepository, ReportService],
})
export class ReportsModule {}
