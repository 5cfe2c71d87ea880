from uuid import uuid4

from fieldtally.feedback.models import Feedback, FeedbackKind, FeedbackPriority
from tests.support.database import insert_record


async def create_feedback(session, owner, product, **overrides):
    values = {
        "id": uuid4(),
        "owner_id": owner.id,
        "kind": FeedbackKind.COMPLAINT,
        "customer_name": "Northwind",
        "product_id": product.id,
        "product_name": product.name,
        "priority": FeedbackPriority.NORMAL,
        "description": "The seal leaks.",
    }
    return await insert_record(session, Feedback(**values | overrides))


async def submit_feedback(client, product, feedback_id=None, **overrides):
    body = {
        "kind": "complaint",
        "customerName": "Northwind",
        "productId": str(product.id),
        "priority": "normal",
        "description": "The seal leaks.",
    }
    return await client.put(f"/feedback/{feedback_id or uuid4()}", json=body | overrides)
