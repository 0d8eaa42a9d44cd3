import type { RutSource } from './types';

export const RUT_SOURCES = {
    alabama: {
        credit: 'a blog’s account of Alabama state deer studies',
        url: 'http://bigdeerblog.com/?cat=30&paged=2',
    },
    alabamaBankhead: {
        credit: 'a press account of Alabama state deer studies',
        url: 'https://buckmasters.com/Hunting/Hunting-News/Articles/ID/2371/contact/Resources/resources/Store',
    },
    alabamaForum: {
        credit: 'Alabama state biologists, as quoted on a forum',
        url: 'http://www.aldeer.com/forum/ubbthreads.php?ubb=showthreaded&Number=102889',
    },
    arkansas: {
        credit: 'a 1971 Arkansas study, which may be out of date',
        url: 'https://seafwa.org/journal/1971/some-characteristics-white-tailed-deer-reproduction-arkansas',
    },
    florida: {
        credit: 'a press report from south Florida',
        url: 'https://www.outdoorlife.com/blogs/big-buck-zone/2013/07/whitetails-rut-florida/',
    },
    georgia: {
        credit: 'an account of Georgia’s state map of peak deer movement',
        url: 'https://nfhsraiderwire.com/showcase/2021/10/27/breaking-down-the-peak-movement-of-deer-and-what-it-means-for-hunters/',
    },
    illinois: {
        credit: 'University of Illinois Extension, as quoted in the press',
        url: 'http://www.prairiestateoutdoors.com/pso/article_print/22859',
    },
    louisiana: {
        credit: 'a press account of Louisiana state breeding data',
        url: 'https://www.theadvocate.com/baton_rouge/sports/outdoors/article_2df1fee6-c410-11e8-8a48-4b23f4fc1796.html',
    },
    minnesota: {
        credit: 'a press interview with a Minnesota DNR research manager',
        url: 'http://www.startribune.com/in-the-rut-breeding-season-is-key-for-deer-hunters/340015631',
    },
    mississippi: {
        credit: 'a published study of Mississippi breeding dates',
        url: 'http://onlinelibrary.wiley.com/doi/10.1002/wsb.98/full',
    },
    missouri: {
        credit: 'a single forum post, so treat them as rough',
        url: 'http://www.huntchat.com/showpost.php?p=304873&postcount=4',
    },
    newHampshire: {
        credit: 'a press account of a New Hampshire state study',
        url: 'http://www.concordmonitor.com/topic/8796706-95/hunters-corner-getting-the-skinny-on-deer-productivity',
    },
    northCarolina: {
        credit: 'a press account of a three-year North Carolina study',
        url: 'https://www.carolinasportsman.com/hunting/deer-hunting/peak-of-rut-in-north-carolina-can-vary-greatly-by-location/',
    },
    ohio: {
        credit: 'the Ohio Division of Wildlife, as quoted on a blog',
        url: 'https://outdoorswithfrischkorn.blogspot.com/2015/10/with-approach-of-rut-ohios-deer-hunting.html',
    },
    pennsylvania: {
        credit: 'a Pennsylvania Game Commission study of over 6,000 does',
        url: 'http://www.pgc.pa.gov/Wildlife/WildlifeSpecies/White-tailedDeer/Pages/Whenistherut.aspx',
    },
    southCarolina: {
        credit: 'the South Carolina DNR, as quoted in the press',
        url: 'http://www.buckmasters.com/when-is-the-rut-in-south-carolina.aspx',
    },
    texas: {
        credit: 'a press account of the Texas Parks and Wildlife rut study',
        url: 'https://fishgame.com/2016/09/when-the-deer-rutting-on-your-lease/?amp',
    },
    texasPress: {
        credit: 'a press account of Texas breeding data',
        url: 'https://brownwoodnews.com/2023/11/23/whitetail-deer-breeding-season-fawns-and-harvesting-does',
    },
    texasSouth: {
        credit: 'a blog’s account of a three-year Texas study',
        url: 'https://www.buckmanager.com/category/rutting-activity/page/3/',
    },
    virginia: {
        credit: 'a press forecast for Virginia',
        url: 'https://www.outdoorlife.com/blogs/big-buck-zone/2012/09/virginia-deer-season-2012-hunting-forecast/',
    },
    wisconsin: {
        credit: 'a news account of a Wisconsin DNR collar study',
        url: 'https://acmesponge.com/news/seeing-more-deer-lately-wisconsin-133708261.html',
    },
} satisfies Record<string, RutSource>;
