import { Router } from 'express';
import { PRODUCTS, StoreRefusalError, type StoreStandIn } from './store-stand-in';

/** Serves `store` to the development app, with controls for developers and tests. */
export function createStoreRouter(store: StoreStandIn): Router {
    const router = Router();

    router.get('/products', (_request, response) => {
        response.json(PRODUCTS);
    });

    router.get('/users/:userId', ({ params }, response) => {
        response.json({ subscription: store.findSubscription(params.userId) });
    });

    router.post('/users/:userId/purchases/:productId', ({ params }, response) => {
        try {
            response.json(store.buyProduct(params.userId, params.productId));
        } catch (error) {
            if (!(error instanceof StoreRefusalError)) throw error;
            response.status(402).json({ statusCode: 402, message: error.message });
        }
    });

    const controls: Record<string, (userId?: string) => void> = {
        refuse: (userId) => store.setRefusal(true, userId),
        accept: (userId) => store.setRefusal(false, userId),
        expire: (userId) => store.expireSubscriptions(userId),
        renew: (userId) => store.renewSubscriptions(userId),
    };
    for (const [name, applyControl] of Object.entries(controls)) {
        router.post<{ userId?: string }>(`{/users/:userId}/${name}`, ({ params }, response) => {
            applyControl(params.userId);
            response.sendStatus(204);
        });
    }

    return router;
}
