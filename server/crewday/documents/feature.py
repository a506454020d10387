from datetime import timedelta

from crewday.core.features import Feature, PeriodicJob
from crewday.core.targets import TargetType
from crewday.documents.access import DocumentPolicy
from crewday.documents.router import router
from crewday.documents.signal_handlers import handle_department_deletion, handle_project_change, handle_root_creation
from crewday.documents.trash import delete_expired_trash
from crewday.documents.versions import store_uploaded_document
from crewday.files.signals import FileUploadedToFolder
from crewday.organization.signals import DepartmentDeleting, MemberOrDepartmentCreated
from crewday.projects.signals import ProjectChanged

DOCUMENTS = Feature(
    routers=[router],
    policies={TargetType.DOCUMENT: DocumentPolicy()},
    periodic_jobs=[PeriodicJob(delete_expired_trash, timedelta(hours=1))],
    signal_handlers={
        FileUploadedToFolder: store_uploaded_document,
        MemberOrDepartmentCreated: handle_root_creation,
        ProjectChanged: handle_project_change,
        DepartmentDeleting: handle_department_deletion,
    },
)
